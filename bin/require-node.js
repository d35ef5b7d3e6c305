// This file and those that import it first keep to syntax that an old Node can parse, so that it gets this line
// and not a SyntaxError.

/** Ends the process unless Node is 20.19 or later. */
export function requireNode() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major > 20 || (major === 20 && minor >= 19)) return;
  console.error(
    `Garson POS için Node.js 20.19 ya da daha yenisi gerekir; bu bilgisayarda ${process.versions.node} var (https://nodejs.org).`,
  );
  process.exit(1);
}
