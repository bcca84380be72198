import { Eta } from 'eta';
import type { Response } from 'express';
import { serverFolder } from '../paths';

const eta = new Eta({ views: serverFolder('views'), cache: true });

export function sendPage(response: Response, view: string, data: object, status = 200) {
  response.status(status).type('html').send(eta.render(view, data));
}
