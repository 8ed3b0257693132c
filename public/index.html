<!doctype html>
<html lang="%LANG_ISO_CODE%">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>%WEB_TITLE%</title>
		<style>
			/* The ground has its colour before any script runs, so dark mode never flashes white. */
			html {
				color-scheme: light dark;
				background: light-dark(#f2f2f7, #1e1e2e);
			}
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			/* A note grows with its text, as on iOS. */
			textarea {
				field-sizing: content;
			}
			/* Stands in for the iOS alert. */
			dialog {
				width: 280px;
				padding: 20px;
				border: 0;
				border-radius: 16px;
				font: min(0.94rem, 26px) Inter_400Regular;
				text-align: center;
				overflow-wrap: anywhere;
			}
			dialog p {
				white-space: pre-line;
			}
			dialog h2 {
				margin: 0;
				font: min(1.06rem, 28px) Inter_600SemiBold;
			}
			dialog button {
				width: 100%;
				min-height: 44px;
				margin-top: 8px;
				border: 0;
				border-radius: 12px;
				background: #8883;
				font: min(1.06rem, 28px) Inter_600SemiBold;
				animation: arrive 400ms;
			}
			/* Like the alert, it takes no tap while it appears, so the second of a double tap cannot answer it. */
			@keyframes arrive {
				from,
				to {
					pointer-events: none;
				}
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
