declare module '*.css';

declare module '*.wasm' {
  /** The address at which Metro serves the file. */
  const url: string;
  export default url;
}
