"""Draws the launcher, launch screen and notification icons: `python -m dev.generate_icons`."""

from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

ROOT_DIRECTORY = Path(__file__).parent.parent
FONT_PATH = (
    ROOT_DIRECTORY / "node_modules/@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf"
)
ANDROID_DIRECTORY = ROOT_DIRECTORY / "apps/mobile/android/app/src/main/res"
IOS_DIRECTORY = ROOT_DIRECTORY / "apps/mobile/ios/Alaorden/Images.xcassets"
ANDROID_DENSITIES = {"mdpi": 1, "hdpi": 1.5, "xhdpi": 2, "xxhdpi": 3, "xxxhdpi": 4}
ACCENT, ON_ACCENT, BACKGROUND, TRANSPARENT = "#7DD3FC", "#0A1117", "#101418", "#FFFFFF00"
LOGO_SIZE = 2048


def draw_logo(bubble_color: str, text_color: str) -> Image.Image:
    """Draw a speech bubble whose bottom-left corner is nearly square."""
    logo = Image.new("RGBA", (LOGO_SIZE, LOGO_SIZE), TRANSPARENT)
    draw = ImageDraw.Draw(logo)
    center = LOGO_SIZE / 2
    draw.rounded_rectangle((0, 0, LOGO_SIZE, LOGO_SIZE), LOGO_SIZE * 0.31, bubble_color)
    draw.rounded_rectangle((0, center, center, LOGO_SIZE), LOGO_SIZE * 0.09, bubble_color)
    font = ImageFont.truetype(FONT_PATH, LOGO_SIZE * 0.52)
    draw.text((center, center), "¡a!", text_color, font, anchor="mm")
    return logo


def save_icon(
    logo: Image.Image, path: Path, size: float, logo_ratio: float, background: str = TRANSPARENT
) -> None:
    icon = Image.new("RGBA", (round(size), round(size)), background)
    margin = round(size * (1 - logo_ratio) / 2)
    logo_size = icon.width - 2 * margin
    icon.alpha_composite(logo.resize((logo_size, logo_size)), (margin, margin))
    path.parent.mkdir(exist_ok=True)
    # The App Store rejects an icon that has an alpha channel.
    (icon if background == TRANSPARENT else icon.convert("RGB")).save(path, optimize=True)


def generate_icons() -> None:
    logo = draw_logo(ACCENT, ON_ACCENT)
    silhouette = draw_logo("#FFFFFF", TRANSPARENT)
    save_icon(logo, IOS_DIRECTORY / "AppIcon.appiconset/icon.png", 1024, 0.66, BACKGROUND)
    save_icon(logo, IOS_DIRECTORY / "LaunchLogo.imageset/logo.png", 288, 1)
    save_icon(logo, ANDROID_DIRECTORY / "drawable-xxxhdpi/launch_logo.png", 288 * 4, 0.36)
    for density, scale in ANDROID_DENSITIES.items():
        mipmap_directory = ANDROID_DIRECTORY / f"mipmap-{density}"
        drawable_directory = ANDROID_DIRECTORY / f"drawable-{density}"
        save_icon(logo, mipmap_directory / "ic_launcher.png", 48 * scale, 0.88)
        # Every adaptive icon mask leaves the central circle of 66 of the 108 dp visible.
        save_icon(logo, mipmap_directory / "ic_launcher_foreground.png", 108 * scale, 0.42)
        save_icon(silhouette, mipmap_directory / "ic_launcher_monochrome.png", 108 * scale, 0.42)
        save_icon(silhouette, drawable_directory / "ic_notification.png", 24 * scale, 0.84)


if __name__ == "__main__":
    generate_icons()
