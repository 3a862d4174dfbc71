import 'expo-router/entry';
import './features/planner/early-start';
import './platform/widgets/background';
