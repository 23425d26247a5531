export const SOURCE_KIND_ICONS = {
  local: 'cellphone',
  external: 'usb-flash-drive',
  network: 'nas',
};
