/** Addresses that the server answers itself, even to a browser that asks for a page. No screen of the app has one. */
export const API_PATH =
  /^\/(\.well-known|attachments|auth|conversations|entitlements|health|me|openapi\.json|passkeys|projects|server|sessions|sync)(?![^/?])/;
