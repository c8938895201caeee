// moment ships no typings for its locale modules.
declare module 'moment/locale/sr';
