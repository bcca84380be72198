import type { SetUp } from '../play';
import { budget } from './budget';
import { calculations } from './calculations';
import { estimates } from './estimates';
import { photos } from './photos';
import { procurement } from './procurement';

export const SET_UPS: SetUp[] = [calculations, estimates, procurement, budget, photos];
