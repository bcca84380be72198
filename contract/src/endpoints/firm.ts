import { endpoint } from '../endpoint';
import { firmChangeSchema, firmSchema, MAX_LOGO_BYTES } from '../firm';

export const getFirm = endpoint({
  method: 'get',
  path: '/firm',
  summary: 'Read the name and address that head the firm’s quotes and reports',
  reply: firmSchema,
});

export const putFirm = endpoint({
  method: 'put',
  path: '/firm',
  summary: 'Set the firm’s name and address',
  body: firmChangeSchema,
  reply: firmSchema,
});

export const getLogo = endpoint({
  method: 'get',
  path: '/firm/logo',
  summary: 'Read the firm’s logo',
  reply: 'image/png',
});

export const putLogo = endpoint({
  method: 'put',
  path: '/firm/logo',
  summary: 'Set the firm’s logo, from a PNG or a JPEG',
  upload: { maxBytes: MAX_LOGO_BYTES },
  reply: firmSchema,
});

export const deleteLogo = endpoint({
  method: 'delete',
  path: '/firm/logo',
  summary: 'Remove the firm’s logo',
  reply: firmSchema,
});
