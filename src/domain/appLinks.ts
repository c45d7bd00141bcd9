/** The URL that opens each linkable tab, as used by widgets and notifications. */
export const APP_LINKS = {
  Today: 'awwab://today',
  Friends: 'awwab://friends',
} as const;

type LinkedTab = keyof typeof APP_LINKS;

export function findLinkedTab(url: string): LinkedTab | undefined {
  return (Object.keys(APP_LINKS) as LinkedTab[]).find(tab => APP_LINKS[tab] === url);
}
