export const MODEL_PATH = 'assets/figure/figure.glb';
export const THUMBNAIL_DIRECTORY = 'assets/thumbnails';
export const CATALOGUE_SHEET_PATH = 'docs/images/exercises.webp';
