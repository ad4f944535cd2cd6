/** Whether this copy of the app is the only one on the named books. */
export type ClaimBooks = (name: string) => Promise<boolean>;

/** iOS and Android run one copy of the app's JavaScript. */
export const claimBooks: ClaimBooks = async () => true;
