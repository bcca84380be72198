import { Eta } from 'eta';
import type { Response } from 'express';
import { serverFolder } from '../paths';

const eta = new Eta({ views: serverFolder('views'), cache: true });

export const renderPage = (view: string, data: object) => eta.render(view, data);

export function sendPage(response: Response, view: string, data: object, status = 200) {
  response.status(status).type('html').send(renderPage(view, data));
}
