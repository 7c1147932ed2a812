// Metro resolves an asset import to a module id.
declare module '*.tflite' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.data' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.glb' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.jpg' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.webp' {
  const moduleId: number;
  export default moduleId;
}
