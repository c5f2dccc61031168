/** The route files in app/, which Metro collects. */
export const routes = require.context('../app', true, /\.tsx$/);
