/** react-query runs the mutations of one scope in turn, so two syncs never overlap. */
export const BILLING_SCOPE = { id: 'billing' };
