// Runs before the first paint, so that a chosen theme shows from the start. The key is platform/appearance.web.ts's.
try {
  const theme = localStorage.getItem('team-gantt/1/theme');
  if (theme) document.documentElement.dataset.theme = theme;
} catch {
  // The browser blocks storage, so the system's theme holds.
}
