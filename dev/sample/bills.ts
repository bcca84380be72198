/** Invented bills, as a quantity surveyor would save them. An empty amount is quantity × rate. */
const HEADER = 'Ref;Description;Quantity;Unit;Rate;Amount';

export const WHARF_BILL = `${HEADER}
;Preliminaries;;;;
1.01;Site establishment, welfare and hoarding;;Item;48500.00;
1.02;Tower crane hire, including operator;34;week;3150.00;
1.03;Temporary works design for the river wall;;Item;Incl;
;Groundworks;;;;
2.01;Excavate to reduced level, not exceeding 2 m deep;2140;m³;9.85;
2.02;Dispose of inert excavated material off site;1860;m³;34.20;
2.03;Extra over for contaminated material;;m³;186.00;Rate only
2.04;Type 1 sub-base, compacted in 150 mm layers;610;m³;52.40;
2.05;CFA piles, 450 mm diameter, 18 m long;146;nr;1185.00;
2.06;Cut down pile heads and prepare reinforcement;146;nr;64.00;
;Concrete frame;;;;
3.01;C32/40 concrete in pile caps and ground beams;388;m³;168.50;
3.02;C32/40 concrete in flat slabs, 250 mm thick;1265;m³;174.00;
3.03;C40/50 concrete in columns and core walls;412;m³;196.00;87052.00
3.04;B500B reinforcement, cut, bent and fixed;238.5;t;1340.00;
3.05;Formwork to slab soffits, propped up to 3 m;5060;m²;46.80;
3.06;Fair-faced formwork to columns and walls;2890;m²;61.50;
3.07;Punching shear rails at column heads;168;nr;;
3.08;Thermal break connectors to balconies;96;nr;412.00;
;Masonry;;;;
4.01;Facing brickwork, half brick thick, stretcher bond;2380;m²;118.00;
4.02;Dense blockwork, 140 mm, in party walls;1940;m²;47.25;
4.03;Mineral wool cavity insulation, 150 mm;2380;m²;27.60;
4.04;Stainless steel masonry support angle;620;m;142.00;
4.05;Cavity fire barriers at floors and party walls;1180;m;24.50;29810.00
4.06;Reconstituted stone sills;214;m;88.00;
;Roofing;;;;
5.01;Hot-melt waterproofing to the main roof;1020;m²;72.00;
5.02;Inverted roof insulation, 220 mm;1020;m²;54.50;
5.03;Sedum blanket with drainage layer;640;m²;66.00;
5.04;Powder-coated aluminium copings;168;m;94.00;
5.05;Fall restraint system, tested and certified;;Sum;7800.00;
`;

export const SCHOOL_BILL = `${HEADER}
;Structural steelwork;;;;
S1;Universal beams and columns, S355, erected;64.2;t;2680.00;
S2;Cold-rolled purlins and side rails;1480;m;19.40;
S3;Intumescent coating, 60 minutes;1310;m²;23.80;
S4;Holding-down bolt assemblies;52;nr;86.00;
;External works;;;;
X1;Porous asphalt to the playground;1450;m²;44.00;
X2;Weldmesh fencing, 2.4 m high;310;m;96.50;
X3;Attenuation tank, 120 m³;;Item;38400.00;
`;
