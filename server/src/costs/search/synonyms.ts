import { isFiller } from './wordKinds';
import { toWords } from './words';

/** Each line names one thing, as British, American and Indian books and site talk have it. */
const SYNONYMS = `
rebar, reinforcement, reinforcing bar, reinforcing steel, reo
drywall, plasterboard, gypsum board, wallboard, sheetrock, plaster board, dry wall
formwork, shuttering, form work
rc, rcc, reinforced concrete, reinforced cement concrete
in situ, insitu, cast in place
precast, pre cast
ready mix, ready mixed, readymix, rmc
shotcrete, sprayed concrete, gunite
mesh, fabric reinforcement, welded wire fabric, wwf
foundation, footing
blockwork, block work, cmu, concrete masonry unit
brickwork, brick work, brick masonry
dpc, damp proof course
dpm, damp proof membrane
vapour barrier, vapor barrier, vapour control layer, vapor retarder, vcl
waterproofing, water proofing, tanking
excavation, excavate, excavating, dig
earthwork, earth work
backfill, backfilling, back fill
demolition, demolish, demolishing
removal, remove, removing
topsoil, top soil
subbase, sub base
geotextile, filter fabric
asphalt, tarmac, macadam, blacktop, hma
kerb, curb
footway, sidewalk, footpath
manhole, inspection chamber, man hole
gully, gulley, catch basin
guardrail, guard rail, crash barrier, safety barrier
riprap, rip rap
timber, lumber, wood
osb, oriented strand board
skirting, baseboard
ironmongery, door hardware
render, rendering, stucco
mineral wool, rockwool, rock wool, stone wool
cladding, siding
downpipe, downspout, rainwater pipe, rwp
rooflight, skylight
ub, universal beam, rsj
uc, universal column
shs, square hollow section
rhs, rectangular hollow section
chs, circular hollow section
pfc, parallel flange channel
pvc, upvc, pvcu
hdpe, high density polyethylene
tap, faucet
wc, toilet, water closet
washbasin, wash basin, wash hand basin
socket outlet, receptacle, power point
luminaire, light fitting, light fixture
earthing, grounding
distribution board, consumer unit, panelboard
swa, steel wire armoured
excavator, digger, backhoe
scaffold, scaffolding
aluminium, aluminum
galvanised, galvanized, galv
fibre, fiber
colour, color
grey, gray
moulding, molding
storey, story
diameter, dia
m2, sqm, sq m
m3, cum, cu m
ft, feet, foot
sft, sqft, sq ft
cys, cu yd
`;

function toName(text: string) {
  const words = toWords(text).filter((word) => !isFiller(word));
  return words.join(' ');
}

const GROUP_BY_NAME = new Map(
  SYNONYMS.trim()
    .split('\n')
    .map((line) => line.split(',').map(toName))
    .flatMap((group) => group.map((name) => [name, group] as const)),
);
const NAMES = [...GROUP_BY_NAME.keys()];

/** In words. */
export const LONGEST_NAME = Math.max(...NAMES.map((name) => name.split(' ').length));

export const ONE_WORD_NAMES = NAMES.filter((name) => !name.includes(' '));

/** Every name for the same thing, or none where this is no trade name. */
export function namesFor(name: string) {
  return GROUP_BY_NAME.get(name) ?? [];
}
