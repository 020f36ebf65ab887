import i18next from 'i18next';
import type { ComponentType } from 'react';
import type { Namespace } from '../i18n/namespaces';

/** Returns a route's `lazy` function, which loads the page and its translations in parallel. */
export function createPageLoader(
  namespaces: Namespace[],
  importPage: () => Promise<ComponentType>,
) {
  return async () => {
    const [Component] = await Promise.all([importPage(), i18next.loadNamespaces(namespaces)]);
    return { Component };
  };
}
