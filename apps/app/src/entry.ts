import 'expo-router/entry';
import './platform/widgets/background';
