import pytest


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"MASTER_KEY": None}, "MASTER_KEY: not set"),
        ({"MASTER_KEY": "short"}, "must be 32 bytes"),
        ({"MODEL_BASE_URL": None}, "MODEL_BASE_URL: not set"),
        ({"MODEL_BASE_URL": "http://model.invalid/v1"}, "plain HTTP"),
        ({"PUBLIC_URL": "http://stillnote.test"}, "PUBLIC_URL must use https"),
        ({"FORWARDED_ALLOW_IPS": "*"}, "FORWARDED_ALLOW_IPS"),
        ({"KEY_DIRECTORY": "/nonexistent"}, "KEY_DIRECTORY"),
        ({"WEB_APP_DIRECTORY": "/nonexistent"}, "npm run build:web"),
        ({"DATABASE_URL": "not a URL"}, "database URL is malformed"),
    ],
)
async def test_unsafe_setting_stops_the_start(run_command, overrides, expected_text):
    result = await run_command("serve", **overrides)

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert expected_text in line
