export const BUILDING = `
# A Preliminaries
week | 95 | Site {office|canteen*1.15|drying room*0.8|toilet block*1.3|secure store*0.35}, {6|7.2*1.18|9.6*1.5} m long, hire
m | 58 | Hoarding, {painted plywood|profiled steel*0.85}, {2|2.4*1.15|3*1.5} m high, erect and remove
m² | 14 | Scaffold, {independent tied|birdcage*1.4|cantilever*2.1}, up to {6|12*1.15|20*1.4|30*1.75} m high, {4|8*1.2|12*1.4} weeks
week | 1650 | {Site manager|Site engineer*0.82|General foreman*0.76|Traffic marshal*0.48}
nr | 215 | Skip, {6|8*1.25|12*1.7} yd³, {mixed waste|inert waste*0.8|timber*0.85|gypsum waste*1.3}

# B Labour and plant
h | 19.5 | {Labourer|Groundworker*1.18|Bricklayer*1.55|Carpenter*1.48|Steel fixer*1.45|Plasterer*1.45|Painter*1.25|Roofer*1.45|Plumber*1.7|Electrician*1.75}, {normal hours|overtime*1.5|night work*1.8}
day | 105 | Excavator, tracked, {1.5|3*1.3|5*1.6|8*2|13*2.6|21*3.4} t, {self drive|with operator+235}
day | 75 | Dumper, forward tipping, {1|3*1.2|6*1.6|9*2} t, {self drive|with operator+210}
day | 690 | Mobile crane, {25|50*1.4|80*2.1|100*2.7} t, {hire with operator|contract lift+850}
day | 520 | Pump for concrete, lorry mounted, {20|24*1.1|32*1.35|42*1.9} m boom

# C Demolition and alteration
m² | 16 | Demolish {brick|block*0.8|stone*1.5} wall, {100|215*1.9|330*2.8} mm thick, {by machine|by hand*2.2}
m² | 13 | Break out {plain|reinforced*1.6} concrete slab, {100|150*1.4|200*1.85|300*2.7} mm thick
m² | 6.5 | Strip out {carpet|vinyl flooring*1.2|floor tiles*2.2|suspended ceiling*1.3|stud partition*1.9|wall plaster*1.7}
nr | 24 | Core drill {50|100*1.5|150*2.1|200*2.9} mm hole through concrete, up to {150|300*1.7|450*2.5} mm deep

# D Groundworks
m² | 1.35 | Strip topsoil, {150|225*1.35|300*1.7} mm deep, {store on site|cart away*4.5}
m³ | 5.2 | Excavation {to reduce levels|for basements*1.2|for foundation trenches*2.1|for pad foundations*2.5|for pile caps*2.9}, up to {1|2*1.15|4*1.45} m deep, {by machine|by hand*6}
m³ | 38 | Disposal of {inert|non-hazardous*1.9|hazardous*6.2} spoil off site, tip within {10|25*1.2|50*1.5} km
m³ | 46 | {Hardcore|Granular 6F2*0.92|Sand*1.1|Pea gravel*1.3|Selected site*0.25} fill, compacted in {150|250*0.95} mm layers
m² | 7.4 | Sub-base, Type {1|2*0.92|3*1.15} granular, {100|150*1.45|200*1.9|250*2.35|300*2.8} mm thick
m | 48 | Pile, {continuous flight auger|rotary bored*1.35}, {300|450*1.6|600*2.5|750*3.7|900*5.1} mm diameter, up to {10|15*1.04|25*1.12} m long
m² | 135 | Sheet piling, steel, {temporary|permanent*1.6}, up to {6|9*1.1|12*1.22} m long
m² | 1.9 | {Geotextile separator|Geogrid*2.3|Gas membrane*5.4|Damp proof membrane*1.4}, laid {flat|to slopes*1.25}

# E Concrete
m³ | 142 | Concrete {C20/25|C25/30*1.04|C28/35*1.07|C30/37*1.09|C32/40*1.12|C35/45*1.17|C40/50*1.24} in {foundations|pile caps*1.04|ground beams*1.06|ground slabs*1.05|suspended slabs*1.13|walls*1.18|beams*1.2|columns*1.3|stairs*1.38}{|, pumped+14}
m² | 8.6 | Blinding concrete C8/10, {50|75*1.42|100*1.85} mm thick
t | 1240 | Reinforcement bar B500B, {8*1.26|10*1.18|12*1.11|16*1.05|20|25*0.97|32*0.95|40*0.94} mm, {straight|cut and bent*1.07|in links*1.22}, fixed
m² | 5.4 | Mesh reinforcement {A142|A193*1.25|A252*1.55|A393*2.25|B503*2.3|B785*3.05}, in {slabs|walls*1.2}
m² | 41 | Formwork to {foundations|ground beams*1.05|walls*1.25|slab soffits*1.3|beams*1.6|columns*1.55|stairs*2.1}, {basic|plain*1.12|fair faced*1.35} finish
m² | 62 | Precast hollowcore floor, {150|200*1.12|250*1.27|300*1.45} mm deep, span up to {6|9*1.08} m
m² | 3.2 | Finish to concrete, {tamped|brushed*1.2|trowelled*1.6|power floated*2.1}
m | 14 | Waterstop, {PVC|rubber*1.9}, {150|200*1.2|250*1.45} mm wide
nr | 3.4 | {Dowel bar|Starter bar, resin fixed*3.2|Threaded coupler*2.6}, {12|16*1.35|20*1.8|25*2.5|32*3.8} mm, {carbon|stainless*2.6} steel
m | 165 | Retaining wall, precast L unit, {1|1.5*1.5|2*2.2|2.5*3|3*4} m high, {5|10*1.08|20*1.22} kN/m² surcharge

# F Masonry
m² | 72 | Brickwork in {common|facing*1.35|handmade facing*1.9|class A engineering*1.4|class B engineering*1.15} bricks, {102.5|215*1.9|327.5*2.8} mm thick, mortar {1:3|1:1:6*0.99}
m² | 34 | Blockwork in {dense|lightweight*1.05|aerated*1.12} blocks, {3.6|7.3*1.07|10.4*1.18} N/mm², {100|140*1.3|190*1.7|215*1.9} mm thick{|, fair faced+5.5}
m | 2.1 | Damp proof course, {polyethylene|pitch polymer*2.2}, {100|150*1.4|225*2|300*2.6} mm wide
nr | 21 | Lintel, {precast concrete|steel box*1.8|insulated steel cavity*2.4}, {900|1200*1.3|1500*1.65|1800*2.1|2400*3|3000*4.4} mm long
nr | 0.685 | Wall tie, stainless steel, {200|225*1.1|250*1.25|275*1.45} mm long
m² | 190 | Stone walling, {limestone|sandstone*1.1|granite*1.5}, {random rubble|coursed*1.2|ashlar*1.9}
m | 19 | {Coping|Sill*1.15|String course*1.05}, {precast concrete|cast stone*2.9|sandstone*6}, {150|200*1.2|300*1.6|375*2} x {75|100*1.2|140*1.5} mm
m | 7.8 | Cavity {closer|tray*1.6|fire barrier*1.9}, for {50|75*1.1|100*1.22|125*1.38|150*1.55} mm cavity

# G Structural steel
t | 2650 | Universal beam {203x133x25*1.1|254x146x31*1.07|305x165x40*1.04|356x171x51*1.02|406x178x60|457x191x74*0.98|533x210x92*0.97|610x229x113*0.96}, {S275|S355*1.03}, {primed|galvanised+420}, erected
t | 2600 | Universal column {152x152x30*1.09|203x203x46*1.04|203x203x60*1.02|254x254x73|305x305x97*0.98}, {S275|S355*1.03}, {primed|galvanised+420}, erected
t | 3250 | {Square hollow section 100x100|Square hollow section 150x150*0.98|Rectangular hollow section 200x100|Circular hollow section 168.3*1.05}, {5|6.3*0.99|8*0.97|10*0.96} mm wall, {primed|galvanised+420}, erected
t | 2850 | Parallel flange channel {150x75x18*1.05|200x90x30|260x90x35*0.99|300x100x46*0.97}, {primed|galvanised+420}, erected
nr | 9.5 | {Holding down bolt|Resin anchor*0.9|Expansion anchor*0.55} {M12|M16*1.4|M20*2|M24*2.9}, {zinc plated|stainless steel*2.1}
m² | 31 | Metal decking, {trapezoidal|re-entrant*1.15}, {0.9|1.0*1.07|1.2*1.22} mm gauge
m² | 14 | Intumescent coating to steelwork, {30|60*1.6|90*3|120*4.8} minutes, applied {on site|at works*0.9}
m | 14 | {Zed purlin|Cee rail*1.04|Eaves beam*1.7}, cold rolled, {140|170*1.15|200*1.3|230*1.5|260*1.75} mm deep, {1.4|1.6*1.1|2.0*1.32} mm gauge
nr | 34 | Base plate, {200 x 200|300 x 300*1.7|400 x 400*2.7|500 x 500*4} mm, {12|15*1.15|20*1.4|25*1.65|30*1.95} mm thick{|, grouted+22}
m | 24 | Angle, equal, {60x60x6|80x80x8*1.6|100x100x10*2.4|120x120x12*3.3|150x150x15*5}, {primed|galvanised*1.15|stainless steel*3.4}

# H Carpentry
m | 6.2 | Timber {floor joist|rafter*1.12|ceiling joist*1.03|purlin*1.2}, {C16|C24*1.1} treated, {47|75*1.5} x {100|150*1.35|175*1.55|200*1.75|225*2} mm
m² | 15 | {Plywood*1.4|Marine plywood*2.5|Oriented strand board|Chipboard*0.95} to {floors|roofs*1.08|walls*1.12}, {12|18*1.25|22*1.45} mm thick
nr | 78 | Roof truss, {fink|attic*2.6|mono pitch*0.9}, {6|8*1.35|10*1.8} m span
m | 7.1 | {Skirting|Architrave*0.9|Window board*1.6}, {primed MDF|softwood*1.15|oak*2.7}, {69|119*1.25|169*1.55} mm
m | 46 | Glulam {beam|column*1.08}, {GL24h|GL28h*1.12}, {90|115*1.25|140*1.5} x {225|315*1.38|405*1.75|495*2.15} mm
m | 13 | Engineered joist, {I section|metal web*1.3}, {200|240*1.1|300*1.25|360*1.45} mm deep, {47|72*1.25|97*1.55} mm flange
m² | 21 | Stud wall framing, softwood, 38 x {63|89*1.2|140*1.6} mm at {400|600*0.82} mm centres{|, sheathed+13}

# J Roofing and cladding
m² | 42 | Roof covering, {concrete interlocking tiles|clay plain tiles*2.1|clay pantiles*1.5|natural slates*2.5|fibre cement slates*1.3}, on battens, {75|100*1.08} mm lap
m² | 56 | Flat roofing, {single ply membrane|two layer felt*0.95|mastic asphalt*1.2|liquid applied*1.3|hot melt*1.45}, on {concrete|timber*1.03|metal*1.06} deck
m² | 68 | Cladding, insulated steel panel, {80|100*1.08|120*1.17|150*1.3} mm thick, to {walls|roofs*0.94}
m² | 88 | Rainscreen cladding, {larch|cedar*1.4|fibre cement*1.3|aluminium*2.6|terracotta*3.2}, on {battens|aluminium rails+38}
m | 15 | {Gutter|Downpipe*0.95}, {PVC-U|aluminium*2.6|cast iron*4.6}, {75|100*1.15|150*1.8} mm
m | 29 | Lead flashing, code {4|5*1.2}, {150|240*1.45|300*1.75|450*2.5} mm girth

# K Insulation and linings
m² | 8.2 | Insulation, {mineral wool|PIR board*1.9|phenolic board*2.6|expanded polystyrene*1.1}, {50|75*1.3|100*1.6|150*2.3} mm thick, to {cavity walls|floors*0.92|roofs*1.1}
m² | 12.4 | Plasterboard, {standard|moisture resistant*1.25|fire resistant*1.2|acoustic*1.3}, {9.5*0.96|12.5|15*1.12} mm, to {walls|ceilings*1.18}{|, two layers*1.85}
m² | 48 | Partition, metal stud, {48|70*1.08|92*1.17|146*1.35} mm, boarded both sides, {30|60*1.25|120*1.7} minutes fire rating
m² | 31 | Suspended ceiling, {mineral fibre|perforated metal*1.9|hygienic*1.5} tiles, {600|1200*0.93} x 600 mm

# L Doors and windows
nr | 165 | Door, internal flush, {paint grade|oak veneer*1.5|laminate faced*1.8}, {686|762*1.02|838*1.06|926*1.15} mm wide
nr | 590 | Fire doorset {FD30|FD60*1.5}, {paint grade|oak veneer*1.25}, {single|double*1.85} leaf{|, with vision panel+165}
nr | 255 | Window, {PVC-U|softwood*1.5|aluminium*1.9|composite*2.3} casement, {600|1200*1.6|1800*2.3} x {900|1200*1.2|1500*1.45} mm, {double|triple*1.22} glazed
nr | 32 | {Lever handles|Mortice lock*1.1|Overhead door closer*3.2|Panic bar*5.5|Kick plate*0.7}, {aluminium|stainless steel*1.4|brass*1.7}
m | 175 | Balustrade, {painted steel|stainless steel*2|structural glass*3.3}, 1100 mm high, {level|raking*1.2}
nr | 480 | Rooflight, {fixed|manual opening*1.3|electric opening*2.3}, {600|900*1.35|1200*1.8} x {900|1200*1.2|1800*1.7} mm, {polycarbonate|glass*1.7}
nr | 1750 | Roller shutter, {galvanised|insulated*1.45|fire rated*1.9}, {2.4|3*1.2|4*1.55} x {2.4|3*1.2|4.5*1.7} m, {manual|electric+620}

# M Finishes
m² | 18 | Screed, {cement and sand|fibre reinforced*1.1|flowing anhydrite*1.2}, {50|65*1.2|75*1.35|100*1.7} mm thick
m² | 9.2 | Plaster, {3 mm skim|13 mm two coat*2.1}, to {walls|ceilings*1.2|columns*1.6}
m² | 32 | Render, {cement and sand|lime*1.5|through coloured*1.4}, {15|20*1.18} mm thick
m² | 3.9 | Paint, {matt emulsion|eggshell*1.3|gloss*1.5|masonry*1.35}, {one coat|two coats*1.7|three coats*2.35}, to {walls|ceilings*1.12}
m² | 49 | Tiling, {ceramic|porcelain*1.35|quarry*1.2|limestone*2.3}, {150 x 150|300 x 300*0.96|600 x 600*1.1} mm, to {floors|walls*1.08}
m² | 29 | Flooring, {carpet tile|vinyl sheet*1.1|safety vinyl*1.4|linoleum*1.45|rubber*2|engineered oak*2.9}, {general|heavy*1.22} duty
`;
