/** For each type, inputs at which it fails, and the input that is its most usual remedy. */
export const FAILING = {
  'rc-beam': [{ gk: 24, qk: 16 }, 'barCount'],
  'rc-punching': [{ vEd: 570 }, 'asy'],
  'rebar-lap': [{ bond: 'poor' }, 'lapProvided'],
  'concrete-early-strength': [{ age: 3, meanTemp: 5 }, 'age'],
  'steel-beam': [{ span: 8 }, 'section'],
  'steel-column': [{ nEd: 2500 }, 'section'],
  'pad-footing': [{ permanentLoad: 2000 }, 'width'],
  'retaining-wall': [{ heelLength: 0.8 }, 'heelLength'],
  'timber-joist': [{ span: 5 }, 'depth'],
  'pipe-pressure-loss': [{ flow: 8 }, 'innerDiameter'],
  'gravity-drain': [{ flow: 40 }, 'innerDiameter'],
  'cable-voltage-drop': [{ length: 120 }, 'crossSection'],
};
