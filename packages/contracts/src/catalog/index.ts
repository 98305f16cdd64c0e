// The part of `content` that the app's first screen needs. The other schemas take long to construct.
export * from './course';
export * from './locale';
