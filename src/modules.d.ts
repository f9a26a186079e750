/// <reference types="expo/types" />

declare module '*.svg' {
  /** The file's text, inlined by babel-plugin-inline-import. */
  const markup: string;
  export default markup;
}
