import './team-gantt.js';
