import {generate} from 'selfsigned';

/** `{key, cert}` for 127.0.0.1, signed by itself. */
export async function ownCertificate() {
  const extensions = [
    {name: 'subjectAltName', altNames: [{type: 7, ip: '127.0.0.1'}]},
  ];
  const {private: key, cert} = await generate(null, {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions,
  });
  return {key, cert};
}
