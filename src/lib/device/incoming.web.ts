/** In a browser a link is the page's address, which the router reads. */
export const takeIncoming = () => ({});
