const MIN_PANEL_WINDOW_WIDTH = 1100;

// The panel embeds this same page in a phone-sized frame.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  import('./panel/renderPanel').then(({renderPanel}) => renderPanel());
} else {
  import('./renderPhone').then(({renderPhone}) => renderPhone());
}
