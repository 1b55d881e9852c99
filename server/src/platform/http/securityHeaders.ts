import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';

// Built once: helmet's Fastify plugin would rebuild it for every request.
const setHelmetHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      // pdf.js decodes scanned images with WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'", 'data:'],
      connectSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // The URL of a signing page is its credential.
  referrerPolicy: {policy: 'no-referrer'},
  // Subdomains of the host may belong to other services.
  strictTransportSecurity: {includeSubDomains: false},
  xFrameOptions: {action: 'deny'},
});

/** One policy for the API, the public pages and their assets. */
export function addSecurityHeaders(app: FastifyInstance) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-robots-tag', 'noindex');
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });
}
