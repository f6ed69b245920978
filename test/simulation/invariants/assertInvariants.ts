import * as bookingInvariants from './bookingInvariants';
import * as inspectionInvariants from './inspectionInvariants';
import * as phoneInvariants from './phoneInvariants';
import * as shiftInvariants from './shiftInvariants';

const INVARIANTS = [
  inspectionInvariants,
  bookingInvariants,
  shiftInvariants,
  phoneInvariants,
].flatMap((invariants) => Object.values(invariants));

/** Throws for the first invariant that the settled `simulation` violates. */
export function assertInvariants(simulation) {
  for (const assertInvariant of INVARIANTS) assertInvariant(simulation);
}
