// The components that need Reanimated or Gesture Handler, in one lazy chunk.
export { ResultHighlight } from './ResultHighlight';
export { SwipeRoot, SwipeToDelete } from './SwipeToDelete';
