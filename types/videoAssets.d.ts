// Metro resolves an asset import to its module id.
declare module '*.mp4' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
