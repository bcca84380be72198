export const SERVICES = `
# Q External works
m² | 13.5 | Asphalt {surface course, 30|surface course, 40*1.25|binder course, 50*1.2|binder course, 60*1.4|base, 100*2.1|base, 150*3.05} mm thick, {machine|hand*1.45} laid
m | 27 | Kerb, {precast concrete|granite*3.4}, {125 x 150|125 x 255*1.2|150 x 305*1.6} mm, {straight|curved*1.25}
m² | 41 | Paving, {concrete block|permeable block*1.2|clay paver*1.5|concrete flag*0.9|granite sett*3.4}, {50|60*1.06|80*1.2} mm thick
m | 29 | Fencing, {chain link|close boarded*1.7|welded mesh*1.9|steel palisade*2.9}, {1.2|1.8*1.3|2.4*1.7} m high
m | 1.45 | Road marking, thermoplastic, {white|yellow*1.05} line, {50|100*1.4|150*1.9} mm wide
m² | 0.875 | {Grass seeding|Wildflower seeding*1.7|Turfing*7|Bark mulch*5.5}, to {level ground|banks*1.25}
nr | 125 | Tree, {birch|field maple*1.1|hornbeam*1.2|oak*1.4}, {10|14*1.8|18*3.2} cm girth, planted and staked
m | 5.4 | Cable duct, twin wall, {50|100*1.5|150*2.4} mm, {1|2*1.85|4*3.5|6*5} way, under {verge+17|footway+34|road+68}
nr | 185 | Bollard, {painted steel|stainless steel*1.7|cast iron*1.5|oak*1.1}, {fixed|removable*1.4|telescopic*2.6}

# R Drainage
m | 17 | Drain pipe, {PVC-U|vitrified clay*1.7|twin wall HDPE*0.95}, {100|150*1.7|225*3.6|300*5.6} mm, in trench up to {1+21|2+46|3+88} m deep
m | 64 | Drain pipe, precast concrete, {300|450*1.5|600*2.2|900*4.6|1200*7.8} mm, in trench up to {2+62|3+110|4+175} m deep
nr | 1280 | Manhole, precast concrete, {1050|1200*1.2|1500*1.8|1800*2.5} mm diameter, up to {1.5|2*1.2|3*1.65|4*2.2} m deep
nr | 135 | Access cover and frame, ductile iron, {B125|C250*1.3|D400*1.65}, {450 x 450|600 x 600*1.35|675 x 675*1.7} mm
nr | 145 | Gully, {yard|road*2.6}, {plastic|precast concrete*1.2|vitrified clay*1.5}, with grating
m | 78 | Channel drain, polymer concrete, {100|150*1.4|200*1.85} mm wide, {galvanised|ductile iron*1.3} grating
nr | 19 | Drain {bend|junction*1.5|rest bend*1.4|rocker pipe*1.2|saddle*1.8}, {PVC-U|vitrified clay*1.4|twin wall HDPE*1.1}, {100|150*2|225*5.5|300*10} mm

# S Plumbing and heating
m | 13.2 | Pipe, {copper|stainless steel*1.7|multilayer*0.85|polybutylene*0.65}, {15|22*1.35|28*1.7|35*2.6|42*3.1|54*4.1} mm, {clipped to walls|in ceiling voids*1.12}
nr | 8.4 | {Elbow|Tee*1.5|Coupling*0.85|Reducer*1.05}, copper, {soldered|press fit*1.25|compression*1.15}, {15|22*1.35|28*1.9|35*3.4|42*4.8|54*7.5} mm
nr | 21 | Valve, {ball|gate*1.15|check*1.3|pressure reducing*4.2}, brass, {15|22*1.35|28*1.95|35*3|42*4.2|54*6.1} mm
m | 6.9 | Insulation to pipes, {nitrile foam|foil faced phenolic*1.5}, {15|22*1.1|28*1.2|42*1.45|54*1.7} mm bore
m | 36 | Water main, {PE100|ductile iron*2.1}, {100|150*1.6|200*2.4|300*4.5} mm, {PN10|PN16*1.2}
nr | 265 | {Washbasin|WC suite*1.35|Urinal*1.1|Sink*1.15|Shower*2.1|Bath*1.9}, {standard|heavy duty*1.5|premium*2.3} range, with fittings
nr | 112 | Radiator, {single|double*1.45} panel, {450|600*1.12} x {600|800*1.15|1000*1.3|1400*1.65} mm
nr | 2150 | {Boiler, gas condensing|Heat pump, air source*3.1}, {12|16*1.15|24*1.4|40*2.2} kW
nr | 2900 | Pump, submersible {sewage|drainage*0.7}, {2.2|4*1.4|7.5*2.1|15*3.6} kW, with guide rails
m | 21 | Pipe, {black|galvanised*1.2} steel, {medium|heavy*1.12} grade, {20|25*1.2|32*1.4|40*1.6|50*2|65*2.6|80*3.2|100*4.4} mm, {screwed|grooved*1.08} joints
nr | 720 | Cylinder, unvented, {direct|indirect*1.15|twin coil*1.4}, {120|150*1.07|210*1.22|250*1.35|300*1.5} litres

# U Ventilation
m | 24 | Duct, {galvanised spiral|flexible aluminium*0.55}, {100|160*1.3|200*1.55|250*1.9|315*2.4|400*3.2} mm diameter{|, insulated*1.5}
nr | 98 | {Fire damper|Volume control damper*0.6|Attenuator*1.7|Extract fan*2.4|Ceiling diffuser*0.7}, {100|160*1.2|200*1.4|315*2.1} mm diameter
m | 58 | Duct, rectangular galvanised, {300|400*1.2|600*1.6|800*2.05|1000*2.6} x {200|300*1.18|400*1.36} mm{|, insulated*1.45|, fire rated*2.6}

# V Electrical
m | 2.35 | Cable, twin and earth, {1.5|2.5*1.25|4*1.75|6*2.3|10*3.5} mm², {clipped direct|in conduit*0.9}
m | 7.8 | Cable, steel wire armoured, {2|3*1.15|4*1.35} core, {4|6*1.2|10*1.65|16*2.2|25*3.1|35*3.9|70*6.9} mm², {on tray|in duct*0.92}
m | 17 | {Cable tray|Cable basket*0.85|Trunking*1.3}, galvanised steel, {50|100*1.25|150*1.5|225*1.95|300*2.4} mm wide
m | 5.6 | Conduit, {PVC|galvanised steel*2.3}, {20|25*1.2|32*1.6} mm, {surface fixed|in chase*1.4}
nr | 36 | {Socket outlet, 13 A|Light switch, 10 A*0.8|Data outlet*1.3}, {1|2*1.2} gang, {white plastic|metal clad*1.2|brushed steel*1.45}
nr | 52 | Luminaire, LED {downlight|panel*1.5|batten*1.25|bulkhead*1.3|floodlight*2.2}, {12|24*1.25|40*1.6} W{|, emergency+48}
nr | 340 | Distribution board, {single|three*2.4} phase, {8|12*1.2|18*1.5|24*1.85} way
nr | 84 | Fire alarm {smoke detector|heat detector*0.95|call point*0.8|sounder*1.15}, {conventional|addressable*1.45}
`;
