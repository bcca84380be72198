import type { SetUp } from '../play';
import { budget } from './budget';
import { calculations } from './calculations';
import { drawings } from './drawings';
import { estimates } from './estimates';
import { packs } from './packs';
import { photos } from './photos';
import { procurement } from './procurement';

export const SET_UPS: SetUp[] = [
  calculations,
  packs,
  estimates,
  procurement,
  budget,
  photos,
  drawings,
];
