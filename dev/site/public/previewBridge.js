/** Connects a demo page to the preview's browser view. */
