import { MAX_LOGO_BYTES } from '@quoin/contract/firm';
import { deleteLogo, getFirm, getLogo, putFirm, putLogo } from '../../firm/routes';
import { administrators } from '../audiences';
import { download } from '../download';
import { page } from '../page';
import { openedWith, typedOver } from '../typedOver';
import { OFFICE } from '../visit';

const FIRM = `${OFFICE}/firm`;

export const logoFile = download(getLogo);

export const firm = page({
  path: '/firm',
  audience: administrators,
  view: 'firm',
  async load({ call }, typed) {
    const { hasLogo, ...texts } = await call(getFirm);
    return { hasLogo, values: { ...openedWith(texts), ...typed } };
  },
  async submit({ call }, typed) {
    if (typed.intent === 'remove-logo') {
      await call(deleteLogo);
      return { to: FIRM, notice: 'The logo is removed.' };
    }
    await call(putFirm, undefined, { body: { ...(await call(getFirm)), ...typedOver(typed) } });
    return { to: FIRM, notice: 'The firm’s details are saved.' };
  },
});

export const newLogo = page({
  path: '/firm/new-logo',
  audience: administrators,
  view: 'firmLogo',
  load: () => ({ megabytes: MAX_LOGO_BYTES / 2 ** 20 }),
  upload: {
    maxBytes: MAX_LOGO_BYTES,
    async submit({ call }, fields, file) {
      await call(putLogo, undefined, { receive: async () => ({ file, fields }) });
      return { to: FIRM, notice: 'The logo is saved.' };
    },
  },
});
