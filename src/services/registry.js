/**
 * The platform services that the entry point passed in. createNativeServices
 * lists them. Read a service when it is used, never at import time.
 */
export const services = {};

export function installServices(implementations) {
  Object.assign(services, implementations);
}
