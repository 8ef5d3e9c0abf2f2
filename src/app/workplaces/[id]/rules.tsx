export { MoreRulesScreen as default } from '../../../features/workplaces/rules/MoreRulesScreen';
