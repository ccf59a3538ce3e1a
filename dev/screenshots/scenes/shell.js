export const SCENES = [{ name: 'shell', prepare: (preview) => preview.openTab('Map') }];
