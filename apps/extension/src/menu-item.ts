export const MENU_ITEM_TITLE = 'Turn into an Ebbkey link';
