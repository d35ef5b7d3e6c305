const ID = /[\w-]{32,}/g;

export const withoutIds = (answer) => JSON.stringify(answer).replace(ID, 'id');

/** Tells whose ids, names and secrets a text holds. */
export function belongingsIn(storedRows, { home, otherBranch, otherBusiness }) {
  const rows = [...storedRows].map((row) => JSON.parse(row.slice(row.indexOf(' '))));
  const secrets = rows.flatMap((row) => [row.passwordHash, row.pinHash, row.tokenHash, row.deviceId]).filter(Boolean);

  function idsAt({ branchId, annexId, people: { owner, ...staff } }) {
    const roots = [branchId, annexId, ...Object.values(staff).map(({ id }) => id)];
    const own = rows.filter((row) => roots.includes(row.branchId ?? row.userId));
    return new Set([...roots, ...own.flatMap(({ id, token }) => [id, token])]);
  }
  const ids = new Map([home, otherBranch, otherBusiness].map((place) => [place, idsAt(place)]));
  const idsOf = (place, text) => (text.match(ID) ?? []).filter((id) => ids.get(place).has(id));

  /** The places that a caller at home has no business with. */
  const foreignTo = (caller) => (caller === 'owner' ? [otherBusiness] : [otherBusiness, otherBranch]);

  /** What an answer tells a caller at home that they should not know, and did not send themselves. */
  function revealedBy(answer, input, caller) {
    const text = JSON.stringify(answer);
    // Staff may know that their business has other branches.
    const known = [JSON.stringify(input), otherBranch.branchId, otherBranch.annexId, answer.result?.deviceId].join();
    const tableTokens = ['manager', 'owner'].includes(caller) ? [] : rows.flatMap(({ token }) => token ?? []);
    const hidden = foreignTo(caller).flatMap((place) => [place.mark, ...idsOf(place, text)]);
    return [...hidden, ...secrets, ...tableTokens].filter((part) => text.includes(part) && !known.includes(part));
  }

  return { idsOf, foreignTo, revealedBy };
}
