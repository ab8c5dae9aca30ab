// The screens that need every stored record, in one lazy chunk.
export { PlanDetailScreen } from './PlanDetailScreen';
export { PlanListScreen } from './PlanListScreen';
export { ReviewScreen } from './ReviewScreen';
export { SavedListScreen } from './SavedListScreen';
export { SettingsScreen } from './SettingsScreen';
