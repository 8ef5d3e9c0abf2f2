CREATE TABLE `deviceState` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `calendarGroups` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`colour` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `leaves` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`workplaceId` text NOT NULL,
	`kind` text NOT NULL,
	`paidMin` integer NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `leavesByDate` ON `leaves` (`date`,`workplaceId`);--> statement-breakpoint
CREATE INDEX `leavesByWorkplace` ON `leaves` (`workplaceId`,`paidMin`);--> statement-breakpoint
CREATE TABLE `payPolicies` (
	`id` text PRIMARY KEY NOT NULL,
	`workplaceId` text NOT NULL,
	`effectiveFrom` text,
	`baseRate` text,
	`dailyOTThresholdMin` integer,
	`weeklyOTThresholdMin` integer,
	`otMultiplier` text NOT NULL,
	`otTiers` text NOT NULL,
	`otCalculationMethod` text NOT NULL,
	`roundingIntervalMin` integer,
	`premiums` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payslips` (
	`id` text PRIMARY KEY NOT NULL,
	`workplaceId` text NOT NULL,
	`fromDate` text NOT NULL,
	`toDate` text NOT NULL,
	`grossAmount` text NOT NULL,
	`paidMin` integer,
	`overtimeMin` integer
);
--> statement-breakpoint
CREATE INDEX `payslipsByDate` ON `payslips` (`fromDate`);--> statement-breakpoint
CREATE TABLE `rotations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`anchorDate` text NOT NULL,
	`days` text NOT NULL,
	`endDate` text,
	`count` integer,
	`timezone` text NOT NULL,
	`calendarId` text,
	`lastGeneratedDate` text
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`shiftId` text,
	`workplaceId` text NOT NULL,
	`startAt` integer NOT NULL,
	`endAt` integer,
	`timezone` text NOT NULL,
	`state` text NOT NULL,
	`source` text NOT NULL,
	`note` text NOT NULL,
	`breaks` text NOT NULL,
	`clockInAt` integer,
	`clockOutAt` integer,
	`rateOverride` text
);
--> statement-breakpoint
CREATE INDEX `sessionsByState` ON `sessions` (`state`,`startAt`);--> statement-breakpoint
CREATE INDEX `sessionsByWorkplace` ON `sessions` (`workplaceId`,`state`,`startAt`);--> statement-breakpoint
CREATE INDEX `sessionsByShift` ON `sessions` (`shiftId`,`state`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`weekStart` integer NOT NULL,
	`payPeriod` text NOT NULL,
	`payPeriodAnchor` text NOT NULL,
	`defaultReminderMin` integer
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`startAt` integer NOT NULL,
	`endAt` integer NOT NULL,
	`timezone` text NOT NULL,
	`unpaidBreakMin` integer NOT NULL,
	`isSkipped` integer NOT NULL,
	`workplaceId` text NOT NULL,
	`calendarId` text,
	`templateId` text,
	`rotationId` text,
	`editedAfterGenerate` integer NOT NULL,
	`reminderMin` integer,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shiftsByDate` ON `shifts` (`date`,`startAt`);--> statement-breakpoint
CREATE INDEX `shiftsByStart` ON `shifts` (`startAt`);--> statement-breakpoint
CREATE INDEX `shiftsByTemplate` ON `shifts` (`templateId`,`date`);--> statement-breakpoint
CREATE INDEX `shiftsByRotation` ON `shifts` (`rotationId`,`date`);--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`startTime` text NOT NULL,
	`endTime` text NOT NULL,
	`unpaidBreakMin` integer NOT NULL,
	`workplaceId` text NOT NULL,
	`colour` text NOT NULL,
	`icon` text,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `workplaces` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`colour` text NOT NULL,
	`currency` text NOT NULL,
	`archived` integer NOT NULL,
	`workdayStartTime` text,
	`otPeriodDays` integer NOT NULL,
	`otPeriodAnchor` text,
	`payPeriod` text,
	`payPeriodAnchor` text
);
--> statement-breakpoint
CREATE TABLE `recordVersions` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`isDeleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`restoredAt` integer,
	`extraData` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `recordVersionsByDirty` ON `recordVersions` (`isDirty`);--> statement-breakpoint
CREATE INDEX `recordVersionsByDeleted` ON `recordVersions` (`isDeleted`,`updatedAt`);--> statement-breakpoint
CREATE TABLE `quarantinedRecords` (
	`key` text PRIMARY KEY NOT NULL,
	`envelope` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `syncStates` (
	`id` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unseenRecords` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `watchCommands` (
	`id` text PRIMARY KEY NOT NULL,
	`action` text NOT NULL,
	`tappedAt` integer NOT NULL,
	`previousId` text,
	`status` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `watchCommandsByStatus` ON `watchCommands` (`status`,`tappedAt`);--> statement-breakpoint
CREATE INDEX `watchCommandsByUpdate` ON `watchCommands` (`updatedAt`);