import appIdentity from '../domain/appIdentity.json';

/** Wikimedia and geo.admin.ch ask every client to send its name, version and a contact. */
export function buildUserAgent(contact: string = appIdentity.userAgentContact): string {
  const product = `${appIdentity.userAgentProduct}/${appIdentity.version}`;
  return contact ? `${product} (${contact})` : product;
}
