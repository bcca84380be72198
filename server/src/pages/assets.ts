import express, { Router } from 'express';
import { FONT_FILES, serverFolder } from '../paths';

/** Styles, the mark and the fonts. Pages load nothing from any other host. */
export function assets() {
  const router = Router();
  for (const [name, file] of Object.entries(FONT_FILES)) {
    router.get(`/fonts/${name}.ttf`, (_request, response) => {
      response.sendFile(file, { maxAge: '30d', dotfiles: 'allow' });
    });
  }
  return router.use(express.static(serverFolder('public')));
}
