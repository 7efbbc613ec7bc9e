import { useEffect, useReducer } from 'react';
import { services } from '../services/registry';

/** Returns the EntitlementService, and renders again when its values change. */
export function useEntitlements() {
  const [, incrementRevision] = useReducer(revision => revision + 1, 0);
  useEffect(() => services.entitlements.subscribe(incrementRevision), []);
  return services.entitlements;
}
