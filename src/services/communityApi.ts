// PLACEHOLDER
export type CommunityApi = object;
