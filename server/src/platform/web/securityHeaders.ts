const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  // pdf.js decodes scanned images with WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self' data:",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
];

export const publicPageHeaders = {
  'content-security-policy': CONTENT_SECURITY_POLICY.join('; '),
  // The URL of a signing page is its credential.
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex',
};
