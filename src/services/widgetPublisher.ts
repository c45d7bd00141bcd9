// PLACEHOLDER
export type WidgetPublisher = object;
