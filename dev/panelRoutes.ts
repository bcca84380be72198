import express from 'express';
import { faultSchema } from './faults';
import type { LocalServer } from './localServer';
import { LOGINS } from './sample/logins';

/** What the panel beside the app in the browser reads and sets. */
export function addPanelRoutes({ controls, faults, mail }: LocalServer) {
  controls.get('/state', (_request, response) => {
    const logins = Object.entries(LOGINS).map(([role, login]) => ({
      ...login,
      role,
      code: mail.latestCode(login.email),
    }));
    response.json({ logins, faults: faults.list() });
  });

  controls.put('/faults', express.json(), (request, response) => {
    faults.set(...faultSchema.array().parse(request.body));
    response.status(204).end();
  });
}
