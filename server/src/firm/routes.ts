import * as endpoints from '@quoin/contract/endpoints/firm';
import { administrator, signedIn } from '../http/access';
import { notFound } from '../http/errors';
import { route } from '../http/route';
import { changeFirm, readFirm, readLetterhead } from './firm';
import { prepareLogo } from './logo';

export const getFirm = route(endpoints.getFirm, { access: signedIn, handle: () => readFirm() });

export const putFirm = route(endpoints.putFirm, {
  access: administrator,
  handle: ({ body, store }) => store((transaction) => changeFirm(body, transaction)),
});

export const getLogo = route(endpoints.getLogo, {
  access: signedIn,
  async handle() {
    const { logo } = await readLetterhead();
    if (!logo) throw notFound('The firm has no logo.');
    return { bytes: logo };
  },
});

export const putLogo = route(endpoints.putLogo, {
  access: administrator,
  async handle({ file, store }) {
    const logo = await prepareLogo(file.path);
    return store((transaction) => changeFirm({ logo }, transaction));
  },
});

export const deleteLogo = route(endpoints.deleteLogo, {
  access: administrator,
  handle: ({ store }) => store((transaction) => changeFirm({ logo: null }, transaction)),
});
