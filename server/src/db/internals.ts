/** The key to the unscoped connection under an `AgencyDb`. Only code in db/ may import it. */
export const internals = Symbol('internals');
