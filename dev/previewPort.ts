/** The preview's port. The demo site uses the next one. */
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
