// The global setup of every suite that needs MySQL.
export { exitUnlessMysqlUsable as default } from '@hongdee/dev/database';
