import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { TLSSocket } from 'node:tls';
import { fromRoot } from '../../dev/paths';

/** The first block of code under a heading of the deployment manual. */
export function fromManual(heading: string) {
  const manual = readFileSync(fromRoot('docs/deployment.md'), 'utf8');
  return new RegExp(`^## ${heading}$.*?^\`{3}\\w+\\n(.*?)^\`{3}`, 'ms').exec(manual)[1];
}

export function makeCertificate(folder: string) {
  const [file, keyFile] = [join(folder, 'certificate.pem'), join(folder, 'key.pem')];
  const request = 'req -x509 -newkey rsa:2048 -noenc -days 1 -subj /CN=localhost'.split(' ');
  const names = ['-addext', 'subjectAltName=DNS:localhost,IP:127.0.0.1'];
  execFileSync('openssl', [...request, ...names, '-out', file, '-keyout', keyFile], {
    stdio: 'pipe',
  });
  return { file, cert: readFileSync(file), key: readFileSync(keyFile) };
}

/** nginx with the manual's settings. Only the ports and the certificate's folder differ. */
export function startProxy(folder: string, port: number, serverPort: number) {
  const changes = [
    ['listen 443', `listen 127.0.0.1:${port}`],
    ['127.0.0.1:3000', `127.0.0.1:${serverPort}`],
    ['/etc/quoin', folder],
  ];
  const site = changes.reduce((text, [old, changed]) => {
    assert.ok(text.includes(old), `The manual no longer says "${old}".`);
    return text.replaceAll(old, changed);
  }, fromManual('TLS and the proxy'));
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${join(folder, use)};`,
  );
  const file = join(folder, 'nginx.conf');
  writeFileSync(
    file,
    `daemon off; master_process off; pid ${folder}/nginx.pid; events {}
    http { access_log off; ${scratch.join(' ')} ${site} }`,
  );
  return spawn('nginx', ['-e', 'stderr', '-c', file], { stdio: 'inherit' });
}

/** Puts TLS in front of the tests' PostgreSQL, which need not have any. */
export async function startDatabaseTls(
  databaseUrl: string,
  { cert, key }: ReturnType<typeof makeCertificate>,
) {
  const { hostname, port } = new URL(databaseUrl);
  const relay = createServer((plain) => {
    // A client opens by asking for TLS, and "S" agrees.
    plain
      .on('error', () => {})
      .once('data', () => {
        plain.write('S');
        const secure = new TLSSocket(plain, { isServer: true, cert, key });
        pipeline(secure, connect(Number(port || 5432), hostname), secure, () => {});
      });
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  return `localhost:${(relay.address() as AddressInfo).port}`;
}
