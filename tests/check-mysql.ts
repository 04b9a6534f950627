// The global setup of every suite that needs MySQL.
export { exitUnlessMysqlReachable as default } from '@hongdee/dev/database';
