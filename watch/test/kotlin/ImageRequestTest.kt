import org.junit.Assert.assertFalse
import org.junit.Assert.assertTrue
import org.junit.Test
import shiftplanner.images.core.ImageRequest

class ImageRequestTest {
  private val request = ImageRequest(
    callingPackage = "example.other",
    hasBindPermission = false,
    appPackage = "example.app",
    launcherPackage = "example.launcher",
  )

  @Test
  fun refusesAnotherApp() {
    assertFalse(request.isAllowed)
  }

  @Test
  fun allowsThisApp() {
    assertTrue(request.copy(callingPackage = "example.app").isAllowed)
  }

  @Test
  fun allowsTheDefaultLauncher() {
    assertTrue(request.copy(callingPackage = "example.launcher").isAllowed)
  }

  @Test
  fun allowsASystemWidgetHost() {
    assertTrue(request.copy(hasBindPermission = true).isAllowed)
  }

  @Test
  fun refusesAnUnidentifiedCallerWhenThereIsNoLauncher() {
    assertFalse(request.copy(callingPackage = null, launcherPackage = null).isAllowed)
  }
}
